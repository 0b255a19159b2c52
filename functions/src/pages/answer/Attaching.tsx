import type { ComponentProps, ReactElement } from 'react';
import { Icon, type IconName } from '../components/Icon';
import { Bars, VoicePlayer } from '../components/VoicePlayer';

function FileWay({
  icon,
  label,
  ...input
}: ComponentProps<'input'> & { icon: IconName; label: string }): ReactElement {
  return (
    <div className={input.capture ? 'picker by-camera' : 'picker'}>
      <button type="button" className="way">
        <Icon name={icon} />
        {label}
      </button>
      <input type="file" hidden {...input} />
    </div>
  );
}

/** The ways to add a recording or file, each hidden until the page's script shows it. */
export function Attaching(): ReactElement {
  return (
    <fieldset className="attaching" aria-label="A recording or file">
      <div className="ways" hidden>
        <button type="button" className="way record">
          <Icon name="microphone" />
          Record my voice
        </button>
        <FileWay icon="clip" label="Add a file" />
        <FileWay icon="camera" label="Take a photo" accept="image/*" capture="environment" />
        <FileWay icon="video" label="Take a video" accept="video/*" capture="user" />
      </div>

      <div className="recording" hidden>
        <p>
          Recording <span role="timer" />
        </p>
        <Bars waveform={[]} />
        <button type="button" className="button finish">
          <Icon name="stop" />
          Stop recording
        </button>
      </div>

      <div className="attached" hidden>
        <VoicePlayer waveform={[]} durationSec={null} />
        <div className="card">
          <img alt="" hidden />
          <span className="round">
            <Icon name="file" />
          </span>
          <p>
            <strong dir="auto" />
            <span className="size" />
          </p>
        </div>
        <div className="choices">
          <button type="button" className="plain record">
            Record again
          </button>
          <button type="button" className="plain remove">
            Remove
          </button>
        </div>
      </div>
      <button type="button" className="plain restore" hidden>
        Bring back the last one
      </button>
    </fieldset>
  );
}

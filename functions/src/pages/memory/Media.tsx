import { formatBytes } from '@domain/format';
import type { Memory } from '@domain/records/memory';
import type { ReactElement, ReactNode } from 'react';
import { Icon, type IconName } from '../components/Icon';
import { VoicePlayer } from '../components/VoicePlayer';

interface MediaProps {
  memory: Memory;
  /** The page's own path, under which its files are served. */
  path: string;
}

function Video({ memory, path }: MediaProps): ReactElement {
  return (
    <div className="film">
      <video
        src={`${path}/media`}
        poster={memory.coverKey ? `${path}/cover` : undefined}
        width={memory.width ?? undefined}
        height={memory.height ?? undefined}
        aria-label={memory.title}
        preload="metadata"
        controls
        playsInline
      />
      <button className="glass" aria-label="Play" hidden>
        <Icon name="play" />
      </button>
    </div>
  );
}

function Photo({ memory, path }: MediaProps): ReactElement {
  const size = { width: memory.width ?? undefined, height: memory.height ?? undefined };
  return (
    <>
      <a className="photo" href={`${path}/media`} aria-label="Enlarge the photo">
        {memory.coverKey && <img className="stand-in" src={`${path}/cover`} alt="" />}
        <img className="picture" src={`${path}/screen`} alt={memory.title} {...size} />
        <span className="glass">
          <Icon name="enlarge" />
        </span>
      </a>
      <div className="viewer" role="dialog" aria-modal aria-label="The photo, enlarged" hidden>
        <button className="glass close" aria-label="Close">
          <Icon name="close" />
        </button>
        <div className="pane">
          <button className="zoom" aria-label="Zoom in" aria-pressed={false} />
        </div>
      </div>
    </>
  );
}

interface CardProps {
  icon: IconName;
  title: string;
  children: ReactNode;
}

function Card({ icon, title, children }: CardProps): ReactElement {
  return (
    <div className="card">
      <span className="round">
        <Icon name={icon} />
      </span>
      <p>
        <strong>
          <bdi>{title}</bdi>
        </strong>
        {children}
      </p>
    </div>
  );
}

export function Media({ memory, path, fileName }: MediaProps & { fileName: string }): ReactElement {
  const { kind, sizeBytes } = memory;
  const noun = kind === 'audio' ? 'recording' : kind === 'upload' ? 'file' : kind;
  if (!memory.mediaKey) {
    return (
      <Card icon="clock" title={`Your ${noun} goes here`}>
        It has not finished uploading. Nothing is sent without it.
      </Card>
    );
  }
  if (kind === 'upload') {
    return (
      <Card icon="file" title={fileName}>
        {sizeBytes ? `${formatBytes(sizeBytes)} · ` : ''}Keep it to open it
      </Card>
    );
  }
  return (
    <>
      <div className="media">
        {kind === 'video' && <Video memory={memory} path={path} />}
        {kind === 'photo' && <Photo memory={memory} path={path} />}
        {kind === 'audio' && (
          <VoicePlayer
            src={`${path}/media`}
            waveform={memory.waveform}
            durationSec={memory.durationSec}
          />
        )}
      </div>
      <div role="status">
        <div className="unsupported" hidden>
          <Card
            icon="alert"
            title={`This browser cannot ${kind === 'audio' ? 'play' : 'show'} this ${noun}`}
          >
            Nothing is lost. Tap Keep to save it, then open it from your downloads.
          </Card>
        </div>
        <p className="problem interrupted" hidden>
          The {noun} could not be loaded. Check your connection, and it will carry on by itself.
        </p>
        <p className="problem damaged" hidden>
          The {noun} could not be played from that point. Keep saves all that there is of it.
        </p>
      </div>
    </>
  );
}

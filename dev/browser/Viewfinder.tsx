import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';
import type { ViewfinderProps } from '@/services/camera';
import { handOver } from './files';
import { isDenial } from './permission';
import { recordStream, release } from './recorder';

export function Viewfinder({ ref, mode, facing, onStatus }: ViewfinderProps): ReactElement {
  const picture = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    let current = true;
    onStatus('starting');
    const opening = navigator.mediaDevices.getUserMedia({
      // Upright, as on a phone: the browser crops a webcam's wide picture.
      video: { facingMode: facing, width: mode === 'video' ? 416 : 540, height: 720 },
      audio: mode === 'video',
    });
    opening.then(
      (stream) => {
        if (!current || !picture.current) return;
        picture.current.srcObject = stream;
        stream.getVideoTracks()[0]?.addEventListener('ended', () => onStatus('unavailable'));
      },
      (error: unknown) => current && onStatus(isDenial(error) ? 'denied' : 'unavailable'),
    );
    return () => {
      current = false;
      opening.then(release, () => undefined);
    };
  }, [mode, facing, onStatus]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const video = picture.current;
      if (!video) throw new Error('The camera is off');
      const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
      canvas.getContext('2d')?.drawImage(video, 0, 0);
      return handOver(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.92 }));
    },
    record(stem) {
      const stream = picture.current?.srcObject;
      if (!(stream instanceof MediaStream)) return Promise.reject(new Error('The camera is off'));
      return Promise.resolve({ ...recordStream(stream, stem), setPaused: undefined });
    },
  }));

  return (
    <video
      ref={picture}
      aria-hidden
      autoPlay
      muted
      playsInline
      onPlaying={() => onStatus('ready')}
      style={{ ...fill, transform: facing === 'front' ? 'scaleX(-1)' : undefined }}
    />
  );
}

const fill = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;

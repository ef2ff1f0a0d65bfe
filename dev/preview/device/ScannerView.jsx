import decodeQr from 'jsqr';
import { useEffect, useEffectEvent, useRef } from 'react';
import { getControl, scanChannel } from '../controls';

const FRAME_INTERVAL_MS = 100;
const VIDEO_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
  background: '#2a2e38',
};

const openWebcam = () => navigator.mediaDevices.getUserMedia({ video: true });
const closeWebcam = stream => stream.getTracks().forEach(track => track.stop());

export const camera = {
  async requestPermission() {
    if (getControl('camera') !== 'webcam')
      return getControl('camera') === 'denied' ? 'denied' : 'granted';
    try {
      closeWebcam(await openWebcam());
      return 'granted';
    } catch {
      return 'denied';
    }
  },
};

function readCode(video) {
  const { videoWidth: width, videoHeight: height } = video;
  if (width === 0) return undefined;
  const context = new OffscreenCanvas(width, height).getContext('2d');
  context.drawImage(video, 0, 0);
  return decodeQr(context.getImageData(0, 0, width, height).data, width, height)
    ?.data;
}

/** Reports codes picked in the workbench and, when the webcam is chosen, real QR codes. */
export function ScannerView({ isActive, isTorchOn, onCode }) {
  const videoRef = useRef(null);
  const reportCode = useEffectEvent(code => code && onCode(code));

  useEffect(() => {
    const listener = event => reportCode(event.data);
    scanChannel.addEventListener('message', listener);
    return () => scanChannel.removeEventListener('message', listener);
  }, []);

  useEffect(() => {
    if (!isActive || getControl('camera') !== 'webcam') return undefined;
    const video = videoRef.current;
    const webcam = openWebcam();
    webcam.then(stream => {
      video.srcObject = stream;
    });
    const timer = setInterval(
      () => reportCode(readCode(video)),
      FRAME_INTERVAL_MS,
    );
    return () => {
      clearInterval(timer);
      webcam.then(closeWebcam);
    };
  }, [isActive]);

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      aria-hidden
      style={{ ...VIDEO_STYLE, filter: `brightness(${isTorchOn ? 1.8 : 1})` }}
    />
  );
}

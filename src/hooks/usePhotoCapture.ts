import {useEffect, useRef, useState, type RefObject} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../context/DeviceContext';
import {useShift} from '../context/ShiftContext';
import {useNotify} from '../context/ToastContext';
import type {Shutter} from '../device/Device';
import {useAppDispatch} from '../redux/hooks';
import {queuePhoto} from '../redux/uploadThunks';
import type {PhotoSubject} from '../types/uploads';

type CaptureProblem = 'notTaken' | 'notKept';

export interface CaptureControls {
  shutter: RefObject<Shutter | null>;
  /** The photo being previewed. */
  photoUri: string | null;
  problem: CaptureProblem | null;
  take(): Promise<void>;
  retake(): void;
  send(): Promise<void>;
  reportCameraError(): void;
}

export function usePhotoCapture(
  subject: PhotoSubject,
  onQueued: () => void,
): CaptureControls {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const notify = useNotify();
  const {files} = useDevice();
  const {centre} = useShift();
  const shutter = useRef<Shutter>(null);
  const [photoUri, setPhotoUri] = useState<string | null>(null);
  const [problem, setProblem] = useState<CaptureProblem | null>(null);
  // Once Send is tapped the file belongs to the queue, even if the screen closes first.
  const handedOverUri = useRef<string | null>(null);

  useEffect(
    () => () => {
      if (photoUri && photoUri !== handedOverUri.current) {
        // The system clears temporary files in the end, so a failure here costs nothing.
        files.discard(photoUri).catch(() => {});
      }
    },
    [files, photoUri],
  );

  async function take(): Promise<void> {
    setProblem(null);
    try {
      setPhotoUri((await shutter.current?.takePhoto()) ?? null);
    } catch {
      setProblem('notTaken');
    }
  }

  async function send(): Promise<void> {
    if (!photoUri || photoUri === handedOverUri.current) {
      return;
    }
    setProblem(null);
    handedOverUri.current = photoUri;
    try {
      const isSaved = await dispatch(queuePhoto(photoUri, subject, centre.id));
      notify(
        isSaved ? 'success' : 'danger',
        t(isSaved ? 'capture.queued' : 'capture.queuedUnsaved'),
      );
      onQueued();
    } catch {
      handedOverUri.current = null;
      setProblem('notKept');
    }
  }

  return {
    shutter,
    photoUri,
    problem,
    take,
    retake: () => setPhotoUri(null),
    send,
    reportCameraError: () => setProblem('notTaken'),
  };
}

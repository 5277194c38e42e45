import type {ComponentType, Ref} from 'react';
import type {View} from 'react-native';

/** A document for an 80 mm roll. */
export interface Paper {
  /** Names the print job and the PDF. */
  name: string;
  html: string;
  widthPoints: number;
  heightPoints: number;
}

/** The phone's print service never says whether paper came out. */
export type PrintResult = 'sent' | 'cancelled' | 'failed';

export interface Printer {
  print(paper: Paper): Promise<PrintResult>;
  /** Answers with the URI of a temporary PDF. */
  makePdf(paper: Paper): Promise<string>;
}

export type CameraAccess = 'granted' | 'denied' | 'absent';

export interface Shutter {
  /** Answers with the URI of a temporary JPEG, at most 1,600 px on its long side. */
  takePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<Shutter>;
  isActive: boolean;
  onError(): void;
}

export interface Camera {
  /** May show the system's question. */
  requestAccess(): Promise<CameraAccess>;
  checkAccess(): Promise<CameraAccess>;
  Viewfinder: ComponentType<ViewfinderProps>;
}

export interface CheckoutBrowserProps {
  url: string;
  returnUrlPrefix: string;
  /** Called once, when the checkout reaches an address under the prefix. */
  onReturn(url: string): void;
  /** The page failed to load, or the browser died. */
  onError(): void;
}

export interface PhotoLibrary {
  save(uri: string): Promise<'saved' | 'denied'>;
}

/** The app's own files, known by name because their folder can move when the app is updated. */
export interface Files {
  /** Moves a temporary file in, replacing any file of that name. */
  keep(temporaryUri: string, name: string): Promise<void>;
  /** Deletes a temporary file that will not be kept. */
  discard(temporaryUri: string): Promise<void>;
  uriOf(name: string): string;
  exists(name: string): Promise<boolean>;
  /** Does nothing if the file is gone. */
  remove(name: string): Promise<void>;
  appendPhoto(form: FormData, field: string, name: string): Promise<void>;
}

export interface SharedFile {
  uri: string;
  name: string;
  type: 'image/png' | 'application/pdf';
}

export interface Sharing {
  /** A temporary file is used up; a kept one stays. Closing the share sheet is no error. */
  share(file: SharedFile): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface TokenVault {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

/** Something about the phone that is on or off. */
export interface Signal {
  /** Answers with the function that stops watching. */
  watch(listener: (isOn: boolean) => void): () => void;
}

export interface BackButton {
  /** Answers with the function that gives Android's back button back to the navigator. */
  takeOver(onPress: () => void): () => void;
}

/** Everything that the app asks of the phone. An entry point hands it in. */
export interface Device {
  printer: Printer;
  camera: Camera;
  CheckoutBrowser: ComponentType<CheckoutBrowserProps>;
  photoLibrary: PhotoLibrary;
  /** Answers with the URI of a temporary PNG of a mounted view. */
  captureView(view: View): Promise<string>;
  files: Files;
  sharing: Sharing;
  storage: KeyValueStorage;
  tokenVault: TokenVault;
  network: Signal;
  foreground: Signal;
  backButton: BackButton;
  haptics: {tap(): void};
  clipboard: {copy(text: string): void};
  /** The phone's language, such as "en". */
  language(): string;
  openSettings(): Promise<void>;
}

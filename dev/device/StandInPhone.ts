import type {
  CameraAccess,
  Paper,
  PrintResult,
  SharedFile,
} from '../../src/device/Device';

/** What outlives the app: localStorage in the preview, a Map in tests. */
export interface Disk {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  delete(key: string): void;
}

export interface Conditions {
  network: 'online' | 'offline';
  app: 'foreground' | 'background';
  camera: CameraAccess;
  photoLibrary: 'granted' | 'denied';
  printer: PrintResult;
  disk: 'fine' | 'full' | 'unreadable';
}

const goodConditions: Conditions = {
  network: 'online',
  app: 'foreground',
  camera: 'granted',
  photoLibrary: 'granted',
  printer: 'sent',
  disk: 'fine',
};

/** The state of a make-believe phone: the conditions that it is in, and what the app did with it. */
export class StandInPhone {
  conditions: Conditions;
  readonly outputs = {
    printed: [] as Paper[],
    shared: [] as SharedFile[],
    photos: [] as string[],
    copied: [] as string[],
    events: [] as ('haptic' | 'opened Settings')[],
  };
  /** Set while the app has taken over Android's back button. */
  pressBack?: () => void;
  private readonly listeners = new Set<() => void>();

  constructor(readonly disk: Disk) {
    this.conditions = {
      ...goodConditions,
      ...JSON.parse(disk.get('conditions') ?? '{}'),
      app: 'foreground',
    };
  }

  set(changes: Partial<Conditions>): void {
    this.conditions = {...this.conditions, ...changes};
    this.disk.set('conditions', JSON.stringify(this.conditions));
    this.listeners.forEach(listener => listener());
  }

  record<Output>(outputs: Output[], output: Output): void {
    outputs.push(output);
    this.listeners.forEach(listener => listener());
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}

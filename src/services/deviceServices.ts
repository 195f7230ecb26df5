import type { ComponentType } from 'react';
import type { Language } from '../../core/records/account';
import type { ConnectApi } from './api/Api';

export type Cancel = () => void;

export interface Clock {
  now(): number;
  schedule(task: () => void, delayMs: number): Cancel;
}

export interface SecureStorage {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** The part of AsyncStorage that Corsia uses. `setMany` is one transaction. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  clear(): Promise<void>;
}

export interface StoredFile {
  name: string;
  bytes: number;
  savedAt: number;
}

/** Files go by name alone, because an iOS update moves the app's folder. */
export interface FileFolder {
  /** Whole files only. */
  list(): Promise<StoredFile[]>;
  /** Rejects, and leaves no file, unless a whole and non-empty body came with status 200. */
  download(url: string, name: string): Promise<StoredFile>;
  /** An address that expo-image can show during this launch. */
  uriOf(name: string): Promise<string>;
  remove(name: string): Promise<void>;
}

/** Mounted to open the picker, and unmounted once it has called back. */
export interface DayPickerProps {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  language: Language;
  onPick(day: Date): void;
  onDismiss(): void;
}

/** What an entry point hands to `App`. */
export interface DeviceServices {
  appVersion: string;
  clock: Clock;
  newId(): string;
  connectApi: ConnectApi;
  /** Reports whether the device has a network, now and at each change. */
  watchNetwork(listener: (connected: boolean) => void): Cancel;
  /** Reports whether the app is in the foreground, now and at each change. */
  watchForeground(listener: (active: boolean) => void): Cancel;
  secureStorage: SecureStorage;
  openStorage(name: string): KeyValueStorage;
  openFolder(name: string): FileFolder;
  DayPicker: ComponentType<DayPickerProps>;
}

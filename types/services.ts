import type { ComponentType, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Billing } from './billing';

/** What an entry point hands to the app: the server's address and the native modules that vary. */
export interface Services {
  apiUrl: string;
  appVersion: string;
  secureStore: SecureStore;
  files: Files;
  billing: Billing;
  googleSignIn: GoogleSignIn;
  appleSignIn: AppleSignIn;
  LinearGradient: ComponentType<LinearGradientProps>;
  SystemBars: ComponentType<SystemBarsProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  PromptDialog: ComponentType<PromptDialogProps>;
}

export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type PickedDocument = { name: string; size: number; file: Blob };
type SharedFile = { name: string; mimeType: string; bytes: Uint8Array };

export interface Files {
  /** Resolves to null when the user cancels. */
  pickDocument(mimeTypes: string[]): Promise<PickedDocument | null>;
  openFile(uri: string): Promise<Blob>;
  shareFile(file: SharedFile): Promise<void>;
}

export interface GoogleSignIn {
  isAvailable: boolean;
  /** Resolves to null when the user cancels. */
  signIn(): Promise<{ identityToken: string } | null>;
}

export interface AppleSignIn {
  isAvailable: boolean;
  /** Resolves to null when the user cancels. `nonceHash` is copied into the identity token. */
  signIn(nonceHash: string): Promise<{ identityToken: string; authorizationCode: string } | null>;
}

type UnitPoint = { x: number; y: number };

export type LinearGradientProps = {
  colors: string[];
  locations?: number[];
  start?: UnitPoint;
  end?: UnitPoint;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

export type SystemBarsProps = {
  /** The color of the bars' icons and text. */
  style: 'light' | 'dark';
};

export type DateTimePickerProps = {
  isOpen: boolean;
  mode: 'date' | 'time';
  title: string;
  /** What the picker shows when it opens. */
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  /** Also called after `onConfirm`. */
  onClose: () => void;
};

/** A dialog that asks for typed text before a destructive action. */
export type PromptDialogProps = {
  isOpen: boolean;
  title: string;
  message: string;
  inputLabel: string;
  value: string;
  onChangeText: (value: string) => void;
  confirmLabel: string;
  isConfirmDisabled: boolean;
  onConfirm: () => void;
  onClose: () => void;
};

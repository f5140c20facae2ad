import type { DeviceService } from './device';
import type { FileExportService } from './file-export/file-export-service';
import type { AuthService } from './firebase/auth-service';
import type { DatabaseService } from './firebase/database-service';
import type { FunctionsService } from './firebase/functions-service';
import type { KeyValueStorage } from './key-value-storage';
import type { RemoteControlService } from './remote-control';
import type { AudioService } from './speech/audio-service';
import type { SpeechService } from './speech/speech-service';
import type { SqliteService } from './sqlite/sqlite-service';

export type FormFactor = 'tv' | 'touch';

/** The services that depend on where the app runs. */
export interface PlatformServices {
  formFactor: FormFactor;
  storage: KeyValueStorage;
  sqlite: SqliteService;
  speech: SpeechService;
  audio: AudioService;
  remoteControl: RemoteControlService;
  device: DeviceService;
  fileExport: FileExportService;
}

export interface FirebaseServices {
  auth: AuthService;
  database: DatabaseService;
  functions: FunctionsService;
}

/** Everything outside the app's own code. An entry point builds it; features read it with `useServices`. */
export type Services = PlatformServices & FirebaseServices;

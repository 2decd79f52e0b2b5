export type Unsubscribe = () => void;

/** 'denied' can be requested again; 'blocked' needs the system settings. Only location can be 'approximate'. */
export type PermissionStatus = 'granted' | 'approximate' | 'undetermined' | 'denied' | 'blocked';

export interface Permission {
  /** Never shows a prompt. */
  getStatus: () => Promise<PermissionStatus>;
  requestAccess: () => Promise<PermissionStatus>;
}

export interface HardwareSource {
  isAvailable: () => Promise<boolean>;
  /** Absent when the hardware needs no permission. */
  permission?: Permission;
}

export interface SensorSource<Sample> extends HardwareSource {
  /** True when the sensor is silent while its value is constant. */
  emitsOnlyOnChange?: boolean;
  /** The subscription stays open after onError, and a later sample ends the error state. */
  subscribe: (onSample: (sample: Sample) => void, onError: (error: unknown) => void) => Unsubscribe;
}

/** Accumulates samples at the sensor's rate into a value that is read at the render rate. */
export interface Meter<Sample, Value> {
  addSample: (sample: Sample, receivedAtMs: number) => void;
  /** Returns null until there are enough samples. A returned value is never mutated. */
  getValue: () => Value | null;
}

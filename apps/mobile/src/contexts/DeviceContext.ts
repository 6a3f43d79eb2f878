import type { Device } from '../services/device';
import { requiredContext } from './requiredContext';

export const [DeviceProvider, useDevice] = requiredContext<Device>('device');

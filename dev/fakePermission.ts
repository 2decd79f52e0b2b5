import type { Permission } from '@/types/source.types';
import type { DeviceLog, PermissionName, Simulation } from './simulation';

export function createFakePermission(
  name: PermissionName,
  simulation: Simulation,
  log: DeviceLog,
): Permission {
  return {
    getStatus: () => Promise.resolve(simulation.permissions[name]),
    requestAccess() {
      log.permissionRequests.push(name);
      const showsPrompt = !['granted', 'blocked'].includes(simulation.permissions[name]);
      if (showsPrompt)
        simulation.permissions = { ...simulation.permissions, [name]: simulation.permissionAnswer };
      return Promise.resolve(simulation.permissions[name]);
    },
  };
}

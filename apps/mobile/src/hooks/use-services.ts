import { createContext, useContext, type Context } from 'react';
import type { Dependencies } from '@/dependencies';
import type { Services } from '@/services/create-services';
import type { DriverServices } from '@/services/driver/driver-services';
import type { RiderServices } from '@/services/rider/rider-services';
import type { RoleSession } from '@/services/role-session';
import type { SessionServices } from '@/services/session-services';

export const ServicesContext = createContext<Services | null>(null);
export const RoleSessionContext = createContext<RoleSession | null>(null);

function useRequiredContext<Value>(context: Context<Value | null>, contextName: string): Value {
  const value = useContext(context);
  if (value === null) throw new Error(`${contextName} has no provider above this component`);
  return value;
}

function useRoleSession(): RoleSession {
  return useRequiredContext(RoleSessionContext, 'RoleSessionContext');
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useDependencies(): Dependencies {
  return useServices().dependencies;
}

export function useSessionServices(): SessionServices {
  return useRoleSession().services;
}

export function useRole(): RoleSession['role'] {
  return useRoleSession().role;
}

export function useRiderServices(): RiderServices {
  const session = useRoleSession();
  if (session.role !== 'rider') throw new Error(`session role is ${session.role}, expected rider`);
  return session.roleServices;
}

export function useDriverServices(): DriverServices {
  const session = useRoleSession();
  if (session.role !== 'driver') throw new Error(`session role is ${session.role}, expected driver`);
  return session.roleServices;
}

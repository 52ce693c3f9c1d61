import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { CodeScreen } from '@/screens/auth/code-screen';
import { PhoneScreen } from '@/screens/auth/phone-screen';
import { RoleScreen } from '@/screens/auth/role-screen';
import { WelcomeScreen } from '@/screens/auth/welcome-screen';
import type { SessionState } from '@/stores/session-store';
import type { AuthParamList } from './auth-routes';

const Stack = createNativeStackNavigator<AuthParamList>();

interface AuthNavigatorProps {
  state: Extract<SessionState, { status: 'signed_out' | 'role_required' }>;
}

export function AuthNavigator({ state }: AuthNavigatorProps): ReactNode {
  if (state.status === 'role_required') {
    return (
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Role" component={RoleScreen} />
      </Stack.Navigator>
    );
  }

  return (
    <Stack.Navigator
      initialRouteName={state.wasRevoked ? 'Phone' : 'Welcome'}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen
        name="Phone"
        component={PhoneScreen}
        initialParams={{ wasSessionRevoked: state.wasRevoked }}
      />
      <Stack.Screen name="Code" component={CodeScreen} />
    </Stack.Navigator>
  );
}

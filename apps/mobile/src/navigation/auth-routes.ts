import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type AuthParamList = {
  Welcome: undefined;
  Phone: { wasSessionRevoked: boolean } | undefined;
  Code: { phone: string; retryAfterSeconds: number };
  Role: undefined;
};

export type AuthScreenProps<Name extends keyof AuthParamList> = NativeStackScreenProps<AuthParamList, Name>;

import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Radar: undefined;
  Map: undefined;
  Ahrs: undefined;
  Weather: undefined;
  Calculator: undefined;
  Logbook: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Settings: undefined;
  Aircraft: undefined;
  ReceiverStatus: undefined;
  OfflineMaps: undefined;
  WeatherStation: { station: string };
  FlightDetail: { flightId: string };
  FlightEdit: { flightId: string };
  Disclaimer: undefined;
  About: undefined;
  Licences: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}

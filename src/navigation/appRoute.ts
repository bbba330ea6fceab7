import type {RootStackParamList} from './rootStack';

/** A route with its params, for `CommonActions.navigate`. */
export type AppRoute = {
  [Name in keyof RootStackParamList]: {
    name: Name;
    params?: RootStackParamList[Name];
  };
}[keyof RootStackParamList];

type Routes = ReactNavigation.RootParamList;

/** The props of the screen at this route of navigation/routes.ts. */
export interface ScreenProps<Name extends keyof Routes> {
  route: { params: Routes[Name] };
}

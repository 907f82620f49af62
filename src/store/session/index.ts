export {chooseOrganisation} from './profile.effects';
export {
  askForServerAddress,
  setServerAddress,
  signIn,
  signOut,
} from './session.effects';
export * from './session.hooks';
export {
  selectAccount,
  selectHasAccess,
  selectMembership,
  selectOrgId,
  selectStage,
  type SessionStage,
} from './session.selectors';
export {useDepartments, useViewer} from './departments.hooks';

export const peopleAdmin = {
  screens: {},
};

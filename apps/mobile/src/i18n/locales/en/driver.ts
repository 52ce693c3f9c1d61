export const driver = {
  drawer: { home: 'Home' },
};

export const rider = {
  drawer: { home: 'Book a ride' },
};

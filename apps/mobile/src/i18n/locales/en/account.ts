export const account = {
  name: 'Your name',
  profile: {
    title: 'Profile',
    name: 'Name',
    editName: 'Change your name',
    phone: 'Mobile number',
    language: 'Language',
    platformNotice: 'Tipahiya only introduces riders to independent drivers. Drivers are not its employees.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'You will need a new SMS code to sign in again.',
    confirm: 'Yes, sign out',
  },
  deleteAccount: {
    action: 'Delete account',
    title: 'Delete your account?',
    consequences: {
      rider:
        'Your name, number, favourites, trip addresses and comments are deleted for good. Only the amounts of your trips are kept.',
      driver:
        'Your name, number, photo and driver profile are deleted for good. The amounts of your trips are kept.',
    },
    confirm: 'Delete for good',
  },
  help: {
    title: 'Help',
    topics: {
      fare: {
        title: 'The fare',
        body: 'The driver enters the fare at the end of the trip and keeps all of it. Tipahiya adds nothing at peak times.',
      },
      tip: {
        title: 'The tip',
        body: 'The tip is the distance driven times a rate per km, rounded to the nearest rupee. The rate is shown before the search and stays the same for that trip. The tip goes to Tipahiya and is collected by the driver.',
      },
      payment: {
        title: 'Paying',
        body: 'The rider gives the fare and the tip to the driver in cash. Nothing is paid in the app.',
      },
    },
    callSupport: 'Call support',
    credits: {
      title: 'Where place names come from',
      openStreetMap: '© OpenStreetMap contributors (ODbL)',
      geoNames: 'GeoNames (CC BY 4.0)',
      pinCodes: 'PIN code directory of the Department of Posts',
      airports: 'OurAirports',
      transit: "Your city's transit feeds",
    },
  },
};

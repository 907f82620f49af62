export const vehicles = {
  screens: {
    VehicleRequests: {
      title: 'Vehicle requests',
      help: 'Your requests for a company vehicle, and where each stands. A vehicle is yours once the request is approved.\n\nManagers also see their team’s requests under “Everyone”, and administrators the whole organisation’s.',
    },
    VehicleRequestForm: {
      title: 'Request a vehicle',
      help: 'Choose a vehicle to see when it is already booked, then enter when you leave and return. Your booking may start at the minute another ends.\n\nColleagues see only the hours of your booking, never where you go or why.',
    },
    VehicleRequestDetail: {
      title: 'Vehicle request',
      help: 'The request and its way along the approval chain. You can withdraw your own while it is pending, and an approved one until the trip starts, which frees the vehicle. An approver or HR can cancel a booking at any time, with a reason.',
    },
  },
  request: 'Request a vehicle',
  empty: 'No vehicle requests',
  vehicle: 'Vehicle',
  plate: 'Plate',
  from: 'Departure',
  to: 'Return',
  destination: 'Destination',
  purpose: 'Purpose',
  booked: 'Already booked',
  free: 'No bookings from {{date}} on.',
  takenSince:
    'The vehicle has since been booked for {{when}}, so this request cannot be approved.',
  noVehicles: 'There are no vehicles to request',
  noVehiclesHint: 'An administrator adds them in the browser, under Vehicles.',
};

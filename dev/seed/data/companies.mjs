export const PASSWORD = 'inrush-dev-password';

export const PAYOUT_CENTS_BY_TRADE = {
  well: 14500,
  hvac: 16500,
  plumbing: 13500,
  septic: 17500,
  appliance: 11000,
};

export const LOGINS_BY_TRADE = {
  well: { label: 'Well technician', email: 'well@inrush.example' },
  hvac: { label: 'HVAC technician', email: 'hvac@inrush.example' },
  plumbing: { label: 'Plumbing technician', email: 'plumbing@inrush.example' },
  septic: { label: 'Septic technician', email: 'septic@inrush.example' },
  appliance: {
    label: 'Appliance technician',
    email: 'appliance@inrush.example',
  },
  electrical: { label: 'Hub electrician', email: 'hub@inrush.example' },
};

/** With `hasLogin`, the first of `staff` is the trade's test login. */
export const COMPANIES = [
  {
    name: 'Clearwater Well & Pump',
    trade: 'well',
    domain: 'clearwater.example',
    hasLogin: true,
    staff: ['Dana Reyes', 'Cole Brandt', 'Ivy Lindqvist', 'Walt Hruska'],
  },
  {
    name: 'Deep Rock Drilling',
    trade: 'well',
    domain: 'deeprock.example',
    staff: ['Gus Meinders', 'Tara Novak'],
  },
  {
    name: 'Northgate Heating & Air',
    trade: 'hvac',
    domain: 'northgate.example',
    hasLogin: true,
    staff: [
      'Marcus Bell',
      'Elena Petrov',
      'Troy Jansen',
      'Amir Hodzic',
      'Kim Dietz',
    ],
  },
  {
    name: 'Summit Comfort',
    trade: 'hvac',
    domain: 'summitcomfort.example',
    staff: ['Nate Kruse', 'Rosa Ibarra', 'Phil Sorensen'],
  },
  {
    name: 'Bluestem Plumbing',
    trade: 'plumbing',
    domain: 'bluestem.example',
    hasLogin: true,
    staff: ['Tessa Nguyen', 'Andre Coleman', 'Bo Schmitt', 'Lena Vogel'],
  },
  {
    name: 'Harlan & Sons',
    trade: 'plumbing',
    domain: 'harlanandsons.example',
    staff: ['Ray Harlan', 'Luke Harlan'],
  },
  {
    name: 'Prairie Septic Service',
    trade: 'septic',
    domain: 'prairieseptic.example',
    hasLogin: true,
    staff: ['Owen Kessler', 'June Abbott', 'Hector Salas'],
  },
  {
    name: 'Two Rivers Onsite',
    trade: 'septic',
    domain: 'tworivers.example',
    staff: ['Carla Wendt', 'Dale Ostrander'],
  },
  {
    name: 'Main Street Appliance',
    trade: 'appliance',
    domain: 'mainstreetappliance.example',
    hasLogin: true,
    staff: ['Simone Carter', 'Ben Thao', 'Kurt Engel'],
  },
  {
    name: 'Keystone Appliance Repair',
    trade: 'appliance',
    domain: 'keystonerepair.example',
    staff: ['Vic Moreno', 'Holly Baird'],
  },
  {
    name: 'Cedar Valley Electric',
    trade: 'electrical',
    domain: 'cedarvalleyelectric.example',
    hasLogin: true,
    staff: ['Maya Okafor', 'Sam Rasmussen', 'Eli Whitaker'],
  },
];

export const DEMO_TIME_ZONE = 'Europe/Berlin';
export const DEMO_WEBSITE_URL = 'https://alder-valley.example';

export const REGION_DETAILS = {
  name: 'Alder Valley',
  currency: 'EUR',
  operator: {
    name: 'Alder Valley Transit',
    address: '1 Station Road, 36000 Alderton',
    taxId: 'DE000000000',
    email: 'service@alder-valley.example',
    // From a range that the German regulator reserves for fiction.
    phone: '+49 69 90009 100',
    termsUrl: `${DEMO_WEBSITE_URL}/terms`,
    privacyUrl: `${DEMO_WEBSITE_URL}/privacy`,
  },
  attributions: ['Alder Valley is a fictional region'],
};

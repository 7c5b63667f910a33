import {
  buildPaymentCode,
  buildPaymentLink,
  parsePaymentCode,
} from './paymentCode';

const API_URL = 'https://curlew.test/api/v1';

test.each([
  { mobile: '+61491570006' },
  { mobile: '+61491570006', amount: '12.50', currency: 'EUR' },
  { mobile: '+64211234567', amount: '125000000', currency: 'IDR' },
] as const)('a code for %j parses to the same request', (request) => {
  expect(parsePaymentCode(buildPaymentCode(request), API_URL)).toEqual(request);
});

test('a shared link also scans as a payment code', () => {
  const request = { mobile: '+61491570006', amount: '12.50', currency: 'EUR' };

  const link = buildPaymentLink(request, API_URL);

  expect(parsePaymentCode(link, API_URL)).toEqual(request);
});

test('a code keeps the form that version 0.1.0 scans', () => {
  expect(buildPaymentCode({ mobile: '+61491570006' })).toBe(
    'curlew://pay/61491570006'
  );
});

test.each([
  '',
  'https://example.com/pay/61491570006',
  'curlew://pay/123',
  'curlew://pay/61491570006/extra',
  'curlew://pay/61491570006?amount=5.00',
  'curlew://pay/61491570006?amount=0.00&currency=AUD',
  'curlew://pay/61491570006?amount=-5.00&currency=AUD',
  'curlew://pay/61491570006?amount=1.250&currency=JPY',
  'curlew://pay/61491570006?amount=5.00&currency=MXN',
  'curlew://pay/61491570006?amount=5.00&currency=AUD&amount=9.00',
])('"%s" is not a payment code', (text) => {
  expect(parsePaymentCode(text, API_URL)).toBeNull();
});

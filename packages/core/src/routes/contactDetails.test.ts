import { formatPhoneNumber, getPhoneUrl, getWebsiteHost } from './contactDetails';

it.each([
  ['+34981939018', '+34 981 939 018'],
  ['+351961574929', '+351 961 574 929'],
  ['+33627586754', '+33 6 27 58 67 54'],
  ['+4930123456', '+4930123456'],
])('formats the phone number %s as %s', (phone, expected) => {
  expect(formatPhoneNumber(phone)).toBe(expected);
});

it('omits separators from a tel URL', () => {
  expect(getPhoneUrl('+34 981-939 018')).toBe('tel:+34981939018');
});

it('reduces a URL to its host', () => {
  expect(getWebsiteHost('https://www.example.com/albergue?id=1')).toBe('example.com');
});

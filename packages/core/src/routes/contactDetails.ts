/** Groups the digits of a Spanish, Portuguese or French E.164 number. Others are unchanged. */
export function formatPhoneNumber(phone: string): string {
  return phone
    .replace(/^(\+34|\+351)(\d{3})(\d{3})(\d{3})$/, '$1 $2 $3 $4')
    .replace(/^(\+33)(\d)(\d{2})(\d{2})(\d{2})(\d{2})$/, '$1 $2 $3 $4 $5 $6');
}

export function getPhoneUrl(phone: string): string {
  return `tel:${phone.replace(/[^+\d]/g, '')}`;
}

/** Returns the host of an http or https `url`, without `www.`. */
export function getWebsiteHost(url: string): string {
  return url.replace(/^https?:\/\/(www\.)?/i, '').replace(/[/?#].*$/, '');
}

const OWN_DEVICE = /^((.+\.)?localhost|127(\.\d+){3}|0\.0\.0\.0|\[::1?\])$/;

function faultOf(address) {
  if (!address) return 'is not set';
  if (!URL.canParse(address)) return 'is not a web address';
  const { protocol, hostname, origin, href } = new URL(address);
  if (protocol !== 'https:')
    return 'does not start with https://, and phones block plain http in a release';
  if (OWN_DEVICE.test(hostname)) return 'names the phone itself';
  if (!/^(\/api\/v1)?\/*$/.test(href.replace(origin, '')))
    return 'has a path, a query or a password, which the app would drop';
  return undefined;
}

/** Throws unless a release on a phone could reach its server at this address. */
exports.checkApiUrl = (address) => {
  const fault = faultOf(address);
  if (fault)
    throw new Error(
      `API_URL ${fault}. A release build needs its server's address, such as API_URL=https://app.example.org`,
    );
};

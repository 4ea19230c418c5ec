// Routes that take parameters. A parameter is an id or a mode, never a user's text.
const PATHS_BY_CODE_KIND = {
  signin: '/sign-in',
  account: '/account/edit',
  otp: '/account/edit',
  register: '/register',
  import: '/import',
};

export function getScanRoute(scan, params) {
  return { pathname: PATHS_BY_CODE_KIND[scan.code.kind], params: { ...params, scanId: scan.id } };
}

export const getDetailRoute = (accountId) => ({ pathname: '/account', params: { accountId } });
export const getEditRoute = (params) => ({ pathname: '/account/edit', params });
export const getGeneratorRoute = (mode) => ({ pathname: '/generate', params: { mode } });
export const getChooserRoute = (params) => ({ pathname: '/account/choose', params });
export const getOtpKeyRoute = (accountId) => ({ pathname: '/account/key', params: { accountId } });

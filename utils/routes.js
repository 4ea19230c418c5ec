// Routes that take parameters. A parameter is always an id.
const PATHS_BY_CODE_KIND = {
  signin: '/sign-in',
  account: '/account/edit',
  otp: '/account/edit',
  register: '/register',
};

export function getScanRoute(scan) {
  return { pathname: PATHS_BY_CODE_KIND[scan.code.kind], params: { scanId: scan.id } };
}

export const getDetailRoute = (accountId) => ({ pathname: '/account', params: { accountId } });
export const getEditRoute = (params) => ({ pathname: '/account/edit', params });
export const getGeneratorRoute = (mode) => ({ pathname: '/generate', params: { mode } });
export const getChooserRoute = (params) => ({ pathname: '/account/choose', params });

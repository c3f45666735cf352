export const BUNDLE_PATH = '/bundle';
export const BUNDLED_ASSETS_PATH = `${BUNDLE_PATH}/assets/region`;

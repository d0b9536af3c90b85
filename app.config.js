const INTERNET = 'android.permission.INTERNET';

// A development build fetches its code from Metro, so it alone may ask for the network.
module.exports = ({ config }) => {
    if (process.env.APP_VARIANT !== 'development') return config;
    const blockedPermissions = config.android.blockedPermissions.filter(
        (permission) => permission !== INTERNET,
    );
    return { ...config, android: { ...config.android, blockedPermissions } };
};

export default {SAIDSO_SERVER_URL: location.origin};

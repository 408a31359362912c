// A browser has no keystore. The server's content security policy keeps other
// scripts away from this storage.
export const ACCESSIBLE = {};

export async function setGenericPassword(username, password, {service}) {
  localStorage.setItem(service, JSON.stringify({username, password}));
}

export async function getGenericPassword({service}) {
  return JSON.parse(localStorage.getItem(service)) ?? false;
}

export async function resetGenericPassword({service}) {
  localStorage.removeItem(service);
}

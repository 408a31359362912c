import call from './slices/call';
import downloads from './slices/downloads';
import forwarding from './slices/forwarding';
import owner from './slices/owner';
import player from './slices/player';
import preferences from './slices/preferences';
import session from './slices/session';
import tagEdits from './slices/tagEdits';

/**
 * Signing out empties every slice. `persist` keeps one across launches, and
 * `survivesExpiry` keeps it after a 401 until another account signs in.
 */
export const SLICES = {
  session: {reducer: session},
  owner: {reducer: owner, persist: true, survivesExpiry: true},
  preferences: {reducer: preferences, persist: true, survivesExpiry: true},
  forwarding: {reducer: forwarding, persist: true, survivesExpiry: true},
  call: {reducer: call},
  player: {reducer: player},
  downloads: {reducer: downloads, persist: true},
  tagEdits: {reducer: tagEdits, persist: true, survivesExpiry: true},
};

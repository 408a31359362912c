// One file, because each costs a fresh load of the whole app.
import './account/session';
import './account/forwarding';

// Each test file loads the whole app anew, so these share one.
import './calling/dialer';
import './calling/incoming';
import './calling/system';
import './calling/talking';

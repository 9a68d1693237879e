// A browser has no health store. The demo company gets samples, so that the flow can be seen.
import samples from './samples';

export const healthSourceFor = (me) => (me.demo ? samples : null);

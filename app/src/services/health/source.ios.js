// The health store on iOS.
import healthKit from './healthKit';

export const healthSourceFor = () => healthKit;

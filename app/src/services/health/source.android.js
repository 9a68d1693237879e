// The health store on Android.
import healthConnect from './healthConnect';

export const healthSourceFor = () => healthConnect;

// Turns the icon name of an activity type or category into its component.
import * as icons from './catalogueIcons';

const components = new Map(Object.entries(icons));
const componentName = (name) => name.replace(/(?:^|-)(.)/g, (_, initial) => initial.toUpperCase());

export const iconOf = ({ icon }) => components.get(componentName(icon));

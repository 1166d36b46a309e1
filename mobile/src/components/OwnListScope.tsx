// A phone's Modal does this by itself. See the web twin.
export { Fragment as OwnListScope } from 'react';

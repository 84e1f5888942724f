// Metro bundles an imported stylesheet for its side effect.
declare module '*.css';

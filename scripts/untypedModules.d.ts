// These packages ship no type declarations.
declare module 'plist';
declare module 'xcode';

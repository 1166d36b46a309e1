// A browser runs nothing once the page is closed, and its first screen should not load the engine.
export {};

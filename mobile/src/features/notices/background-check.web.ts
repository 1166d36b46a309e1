// A browser has no background check, and so its first script holds nothing of the notices.
export {};

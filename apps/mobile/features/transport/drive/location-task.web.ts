// A browser runs no background task.
export {};

// Stands in for src/global.css, which only a bundler can import.

// Writes src/generated/, which is not committed: one module per file in scripts/generators/.
import { mkdirSync, readdirSync, writeFileSync } from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = path.join(__dirname, "../src/generated");

async function writeGeneratedModules() {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const fileName of readdirSync(path.join(__dirname, "generators"))) {
    const generator: { generateModule(): string } = await import(`./generators/${fileName}`);
    writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), generator.generateModule());
  }
}

void writeGeneratedModules();

// Usage: npm run --silent analyze -- FILE...
// Prints one JSON line per backup file. docs/analysis.md describes the format.
import { readFileSync } from 'node:fs';
import {
  ALLERGENS,
  analyzeDiaryInSteps,
  describeBackupError,
  getEpochMs,
  parseBackup,
  type AnalysisStage,
  type Backup,
  type MedicationPair,
  type TriggerPair,
} from '@catkin/core';

function formatTrigger(pair: TriggerPair): object {
  const { test, control, effect } = pair.comparison;
  return {
    allergenId: pair.allergenId,
    fieldId: pair.fieldId,
    exposedCount: test.count,
    unexposedCount: control.count,
    cohensD: effect?.cohensD ?? null,
    pValue: effect?.pValue ?? null,
    oddsRatio: pair.oddsRatio.status === 'estimated' ? pair.oddsRatio.value : null,
    bestWindow: pair.bestWindow,
    evidence: pair.evidence,
    robustWindow: pair.robustWindow,
    correctedPValue: pair.correctedPValue,
    inseparableAllergenIds: pair.inseparableAllergenIds,
  };
}

function formatMedication({ medicationId, allergenId, fieldId, comparison }: MedicationPair): object {
  return {
    medicationId,
    allergenId,
    fieldId,
    treatedCount: comparison.test.count,
    untreatedCount: comparison.control.count,
    cohensD: comparison.effect?.cohensD ?? null,
    pValue: comparison.effect?.pValue ?? null,
  };
}

function analyzeBackup(backup: Backup): object {
  const steps = analyzeDiaryInSteps({
    records: backup,
    symptomFields: backup.symptomFields,
    allergens: [...ALLERGENS, ...backup.customAllergens],
    alwaysIncluded: {
      allergenIds: backup.customAllergens.map(({ id }) => id),
      medicationIds: backup.customMedications.map(({ id }) => id),
    },
    // The file can come from a device whose clock was ahead of this one.
    nowMs: Math.max(Date.now(), getEpochMs(backup.exportedAt)),
  });
  const durationsMs: Record<AnalysisStage, number> = { preparation: 0, table: 0, evidence: 0, medications: 0 };
  while (true) {
    const startMs = performance.now();
    const step = steps.next();
    if (step.done) {
      return {
        triggers: step.value.triggers.map(formatTrigger),
        medications: step.value.medications.map(formatMedication),
        tableMs: durationsMs.table,
        evidenceMs: durationsMs.evidence,
      };
    }
    durationsMs[step.value.stage] += performance.now() - startMs;
  }
}

function readBackup(filePath: string): Backup {
  const result = parseBackup(readFileSync(filePath, 'utf8'));
  if ('error' in result) throw new Error(describeBackupError(result.error));
  return result.backup;
}

const filePaths = process.argv.slice(2);
if (filePaths.length === 0) {
  console.error('Usage: npm run --silent analyze -- FILE...');
  process.exitCode = 1;
}
for (const filePath of filePaths) {
  try {
    console.log(JSON.stringify(analyzeBackup(readBackup(filePath))));
  } catch (error) {
    console.error(`${filePath}: ${error instanceof Error ? error.message : String(error)}`);
    process.exitCode = 1;
    break;
  }
}

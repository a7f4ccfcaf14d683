import allergens from './allergens.json';
import analysis from './analysis.json';
import backup from './backup.json';
import common from './common.json';
import day from './day.json';
import fields from './fields.json';
import forms from './forms.json';
import lock from './lock.json';
import onboarding from './onboarding.json';
import report from './report.json';
import search from './search.json';
import settings from './settings.json';

export const en = {
  allergens,
  analysis,
  backup,
  common,
  day,
  fields,
  forms,
  lock,
  onboarding,
  report,
  search,
  settings,
};

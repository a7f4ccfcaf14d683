import deDishes from './lexicon/de/dishes.json';
import deFalseFriends from './lexicon/de/false-friends.json';
import deGrammar from './lexicon/de/grammar.json';
import deKeywords from './lexicon/de/keywords.json';
import enDishes from './lexicon/en/dishes.json';
import enFalseFriends from './lexicon/en/false-friends.json';
import enGrammar from './lexicon/en/grammar.json';
import enKeywords from './lexicon/en/keywords.json';
import esDishes from './lexicon/es/dishes.json';
import esFalseFriends from './lexicon/es/false-friends.json';
import esGrammar from './lexicon/es/grammar.json';
import esKeywords from './lexicon/es/keywords.json';
import frDishes from './lexicon/fr/dishes.json';
import frFalseFriends from './lexicon/fr/false-friends.json';
import frGrammar from './lexicon/fr/grammar.json';
import frKeywords from './lexicon/fr/keywords.json';
import type { Language } from '../../diary';
import type { LanguageData } from './types';

export const LANGUAGE_DATA: Record<Language, LanguageData> = {
  en: { grammar: enGrammar, keywords: enKeywords, dishes: enDishes, falseFriends: enFalseFriends },
  de: { grammar: deGrammar, keywords: deKeywords, dishes: deDishes, falseFriends: deFalseFriends },
  fr: { grammar: frGrammar, keywords: frKeywords, dishes: frDishes, falseFriends: frFalseFriends },
  es: { grammar: esGrammar, keywords: esKeywords, dishes: esDishes, falseFriends: esFalseFriends },
};

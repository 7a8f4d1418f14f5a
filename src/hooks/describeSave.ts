export * from '../services/drafts/describeSave';

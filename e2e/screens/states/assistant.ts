import { askQuestion, openAssistant } from '../../support/assistant';
import { enterText } from '../../support/interactions';
import { signIn } from '../../support/signIn';

export default [
  { name: 'signed-out', isPremium: true, navigate: openAssistant },
  {
    name: 'conversation',
    isPremium: true,
    navigate: async (page) => {
      await signIn(page);
      await openAssistant(page);
      await askQuestion(page, '3 movers for 5 hours, how much do I tip?');
      await askQuestion(page, 'good recipe for banana bread?');
    },
  },
  {
    name: 'offline',
    isPremium: true,
    navigate: async (page) => {
      await signIn(page);
      await openAssistant(page);
      await askQuestion(page, 'What should I do this week?');
      await page.context().setOffline(true);
      await enterText(page, 'Your question', 'how do I pack a mirror');
    },
  },
];

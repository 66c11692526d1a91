import { eventually, memberOnPhone, tapThrough } from '../stage';

import { filledForm, FORMS } from './forms';

const RETRY = 'Tentar novamente';

export function lostAnswerJourneys(journey) {
  for (const [name, form] of Object.entries(FORMS)) {
    journey(
      `${name}: a lost answer and a change make one record`,
      async (stage) => {
        const { app, member, send } = await filledForm(stage, form);
        await stage.fault({ loseAnswerTo: form.request });
        await send();
        await app.see(RETRY);
        await stage.fault({});
        await app.fill(form.field, 'Segundo');
        await send();
        await app.see(/^O primeiro envio foi salvo/);
        expect(await app.shows(RETRY)).toBe(false);
        await (form.isFinal && app.tap('Voltar'));
        await send();
        await (form.isFinal && app.tap('Ver o que foi salvo'));
        await app.settled();
        await eventually(async () =>
          expect(await form.stored(member)).toEqual([
            form.isFinal ? 'Primeiro' : 'Segundo',
          ])
        );
      }
    );

    journey(`${name}: the offer to retry ends with the form`, async (stage) => {
      const { app, member, send } = await filledForm(stage, form);
      await stage.fault({ lose: form.request });
      await send();
      await app.see(RETRY);
      await stage.fault({});
      await tapThrough(app, 'Voltar', 'Descartar');
      // The offer would fade by itself in six seconds.
      await eventually(
        async () => expect(await app.shows(RETRY)).toBe(false),
        2000
      );
      expect(await form.stored(member)).toEqual([]);
    });
  }

  journey(
    'a deletion whose answer is lost may have happened, and says so',
    async (stage) => {
      const { app, member } = await memberOnPhone(stage, {
        permission: 'denied',
      });
      await tapThrough(
        app,
        'Perfil',
        'Privacidade e segurança',
        'Excluir conta'
      );
      await app.see('Falta digitar EXCLUIR.');
      await app.fill('Digite EXCLUIR para confirmar', 'EXCLUIR');
      await stage.fault({ loseAnswerTo: 'DELETE /account' });
      await app.tap('Excluir minha conta');
      await app.see(
        'A resposta não chegou. A sua conta pode ter sido excluída.'
      );
      expect((await member.get('/me')).status).toBe(401);
      await app.reopen(() => stage.fault({}));
      await app.see(
        /^Você pediu a exclusão, e a sua conta pode ter sido excluída/
      );
    }
  );
}

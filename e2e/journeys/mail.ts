import { linkIn, submitPage, UNCONFIRMED } from '../../server/test/client';
import { memberOnPhone, staffOnPhone, tapThrough } from '../stage';

export function mailJourneys(journey) {
  journey(
    'Início asks for an address to be confirmed, until it is',
    async (stage) => {
      const { app } = await memberOnPhone(stage, UNCONFIRMED);
      await app.see('Confirme o seu e-mail');
      await app.tap('Corrigir e-mail');
      await app.see('Novo e-mail');
      await tapThrough(app, 'Voltar', 'Está certo: enviar link');
      await app.seeToast(/^Enviamos um link/);
      await app.settled();
      await submitPage(linkIn((await stage.mails())[0]), {});
      await app.seeNo('Confirme o seu e-mail');
    }
  );

  journey('Gestão warns while mail is not leaving', async (stage) => {
    const { app } = await staffOnPhone(stage);
    await stage.stallMail();
    await app.tap('Gestão');
    await app.see('Os e-mails não estão saindo');
    await app.see(/^1 mensagem espera/);
  });
}

import { items, ok } from '../../server/test/client';
import { eventually, memberOnPhone, seeAll, tapThrough } from '../stage';

import { filledForm, FORMS } from './forms';

export const publishArticle = (stage, ...paragraphs) =>
  ok(
    stage.staff.post('/staff/news', {
      title: 'Carta',
      category: 'Artigo',
      body: paragraphs.join('\n\n'),
      published: true,
    })
  );

export function articleJourneys(journey) {
  journey(
    'an article opens its links, numbers its lists and shows HTML as text',
    async (stage) => {
      const { app } = await memberOnPhone(stage);
      await publishArticle(
        stage,
        `[Leia o aviso](${stage.url}/privacy)`,
        '[Ligue agora](tel:190) [Portal](www.example.org) [Outro](intent://x)',
        '<script>alert(1)</script>',
        '- Pauta\n  1. Abertura\n  2. Votação'
      );
      await app.tap(/Notícia: Carta/);
      await seeAll(app, '<script>alert(1)</script>', '•', '1.', '2.', 'Outro');
      expect(await app.links()).toEqual([
        'Leia o aviso',
        'Ligue agora',
        'Portal',
      ]);
      expect(await app.linkOpenedBy(() => app.tap('Leia o aviso'))).toBe(
        `${stage.url}/privacy`
      );
    }
  );

  journey(
    'an inserted image shows in the preview, after an outage, and offline',
    async (stage) => {
      const { app, member, send } = await filledForm(stage, FORMS.article);
      await app.fill('Texto', '![Mesa](https://example.org/mesa.png)');
      await send();
      await app.see(/é de fora da associação.*Inserir imagem/);
      await app.fill('Texto', 'A mesa:');
      await app.choosePhoto(undefined, 'Inserir imagem');
      await eventually(async () =>
        expect(await app.valueOf('Texto')).toMatch(
          /^A mesa:\n\n!\[Imagem\]\(\/files\/.+\)$/
        )
      );
      await stage.fault({ lose: 'GET /files/.*' });
      await app.tap('Prévia');
      await app.see('Imagem');
      await app.settled();
      await stage.fault({});
      await app.moveTo('active');
      await app.seePhoto();
      await tapThrough(app, 'Voltar', /^Publicada/, 'Salvar');
      await app.seeToast('Notícia salva');

      await ok(
        member.post('/tickets', { subject: 'Crachá', message: 'Onde?' })
      );
      const [{ id }] = await items(member, '/tickets');
      await ok(
        stage.staff.post(`/staff/tickets/${id}/reply`, {
          reply: 'Na recepção.',
        })
      );
      await app.tap(/O suporte respondeu/);
      await app.see('Na recepção.');
      await app.settled();

      await app.reopen(() => app.setOnline(false));
      await app.tap(/Primeiro/);
      await app.seePhoto();
      await tapThrough(app, 'Voltar', 'Perfil', 'Suporte', /Crachá/);
      await seeAll(app, 'Resposta', 'Na recepção.');
    }
  );
}

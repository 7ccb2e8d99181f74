import { describe, expect, it } from '@jest/globals'
import { parseRecording } from './parseRecording'

const HEADER = 't_ms,x_ut,y_ut,z_ut'

describe('parseRecording', () => {
    it.each([
        ['a plain file', `${HEADER}\n0.5,30,0,-40\n`],
        ['a byte order mark and CRLF', `\uFEFF${HEADER}\r\n0.5,30,0,-40\r\n`],
        [
            'semicolons and decimal commas',
            't_ms;x_ut;y_ut;z_ut\n0,5;30,0;0,0;-40,0',
        ],
        ['tabs', 't_ms\tx_ut\ty_ut\tz_ut\n0.5\t30\t0\t-40'],
        [
            'a title, a comment and blank lines',
            `Kitchen wall\n\n${HEADER}\n,,,\n# at rest\n0.5,30,0,-40\n\n`,
        ],
        [
            'quotes, spaces and exponents',
            '"T_ms", X_uT ,y_ut,z_ut\n"5e-1", +30 ,0,-4E1',
        ],
        [
            'other columns in another order',
            'z_ut,note,y_ut,x_ut,t_ms\n-40,start,0,30,0.5',
        ],
    ])('reads %s', (_, csvText) => {
        expect(parseRecording(csvText)).toEqual({
            samples: [{ t: 0.5, x: 30, y: 0, z: -40, mag: 50 }],
            accelerations: [],
        })
    })

    it('reads the acceleration of the rows that have one', () => {
        const { accelerations } = parseRecording(
            `${HEADER},ax_ms2,ay_ms2,az_ms2\n0,1,2,3,,,\n10,1,2,3,0,0,9.8`,
        )

        expect(accelerations).toEqual([{ t: 10, x: 0, y: 0, z: 9.8, mag: 9.8 }])
    })

    it('passes NaN on as sensor data', () => {
        expect(
            parseRecording(`${HEADER}\n0,1,2,3\n10,NaN,2,3`).samples[1].x,
        ).toBeNaN()
    })

    it.each([
        ['', 'line 1: expected UTF-8 text with the header t_ms,x_ut,y_ut,z_ut'],
        [
            't_ms,x_ut,y_ut\n0,1,2',
            'line 1: the header must have one z_ut column, got 0',
        ],
        [
            `${HEADER},ax_ms2\n0,1,2,3,4`,
            'line 1: the header must have one ay_ms2 column, got 0',
        ],
        [
            `${HEADER}\n0,0,0,0`,
            'line 2: expected at least one finite, non-zero sample',
        ],
        [
            `${HEADER}\n0,1,2,3\n\n10,1,abc,3`,
            'line 4: y_ut must be a number, got "abc"',
        ],
        [`${HEADER}\n0,1,2,3\n10,1,2`, 'line 3: z_ut must be a number, got ""'],
        [`${HEADER}\n#N/A,1,2,3`, 'line 2: t_ms must be a number, got "#N/A"'],
        [`${HEADER}\n0,1,5,2,5,3,5`, 'line 2: expected 4 values, got 7'],
        [
            `${HEADER}\n0,1,2,3\n0.01,1,2,3`,
            'line 2: t_ms must be in milliseconds',
        ],
    ])('rejects %j with "%s"', (csvText, expectedMessage) => {
        expect(() => parseRecording(csvText)).toThrow(expectedMessage)
    })
})

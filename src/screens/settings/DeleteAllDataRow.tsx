import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { DeleteDialog } from '../../components/DeleteDialog'
import { deleteUserData } from '../../store/deleteUserData'
import { useAppDispatch } from '../../store/hooks'
import { LinkRow } from './LinkRow'

export function DeleteAllDataRow(): ReactNode {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const [isDialogOpen, setIsDialogOpen] = useState(false)

    return (
        <>
            <LinkRow
                isDestructive
                icon="trash-can-outline"
                title={t('settings.deleteAll.action')}
                onPress={() => {
                    setIsDialogOpen(true)
                }}
            />
            {isDialogOpen && (
                <DeleteDialog
                    title={t('settings.deleteAll.title')}
                    description={t('settings.deleteAll.description')}
                    confirmLabel={t('settings.deleteAll.confirm')}
                    onDelete={() => dispatch(deleteUserData())}
                    onClose={() => {
                        setIsDialogOpen(false)
                    }}
                />
            )}
        </>
    )
}
